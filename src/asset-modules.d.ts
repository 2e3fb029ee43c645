/** Metro resolves an asset import to the id or URL that `Asset.fromModule` accepts. */
declare module '*.zip' {
  const assetModule: number | string;
  export default assetModule;
}

declare module '*.ttf' {
  const assetModule: number | string;
  export default assetModule;
}
