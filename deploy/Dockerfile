# Build from the repository's root: docker build -f deploy/Dockerfile .
FROM node:22-bookworm-slim AS package
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp && npm install --prefix /opt/partners /tmp/business-partner-messaging-*.tgz

FROM node:22-bookworm-slim
RUN apt-get update \
  && DEBIAN_FRONTEND=noninteractive apt-get install -y --no-install-recommends ca-certificates postgresql \
  && rm -rf /var/lib/apt/lists/* \
  && install -d -o node -g node -m 700 /data
COPY --from=package /opt/partners /opt/partners
ENV PATH=/opt/partners/node_modules/.bin:$PATH DATA_DIR=/data HOST=0.0.0.0
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=30s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT ?? 3000}/health`).then((r) => process.exit(r.ok ? 0 : 1))"]
ENTRYPOINT ["partners"]
CMD ["serve"]
