declare module '*.onnx' {
  const assetId: number;
  export default assetId;
}
