// Types of the non-code files that the source imports.
declare module '*.md' {
  const markdownText: string;
  export default markdownText;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
