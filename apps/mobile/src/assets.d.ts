declare module "*.png" {
  const asset: number;
  export default asset;
}

declare const __DEV__: boolean;
