declare module "*.png" {
  const assetId: number;
  export default assetId;
}

declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
  }
}

declare module "*.jpg" {
  const assetId: number;
  export default assetId;
}
