// The package names a declaration file for this entry, but does not ship it.
declare module '@zip.js/zip.js/lib/zip-no-worker-inflate.js' {
  export { Reader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js'
}
