# One machine: DOMAIN=partners.example.com docker compose -f deploy/compose.yaml up --detach
# Both containers use the host's network, so that meeting media needs no port mapping.
name: partners

services:
  partners:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    network_mode: host
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    shm_size: 256m
    environment:
      HOST: 127.0.0.1
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN to the name of this server}
      TRUSTED_PROXIES: 127.0.0.1
      MEDIA_HOST: 0.0.0.0
      MEDIA_PORTS: 40000-40999
      MEDIA_PUBLIC_ADDRESS:
      SMTP_URL:
      MAIL_FROM:
    volumes:
      - data:/data

  proxy:
    image: caddy:2
    network_mode: host
    restart: unless-stopped
    environment:
      DOMAIN:
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

volumes:
  data:
  certificates:
