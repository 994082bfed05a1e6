/** Metro resolves an imported asset to its registry ID. */
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
