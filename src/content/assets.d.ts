// Content is plain JSON. Its extension makes Metro ship it as a file and not as code.
declare module '*.jsonc' {
  const asset: number;
  export default asset;
}
