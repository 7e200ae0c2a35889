declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}
