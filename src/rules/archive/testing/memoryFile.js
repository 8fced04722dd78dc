/** Bytes behind the interface of a picked file. `bytesRead` adds up what was asked for. */
export function memoryFile(name, bytes) {
  const file = {
    name,
    size: bytes.length,
    bytesRead: 0,
    async read(offset, length) {
      file.bytesRead += length;
      return new Uint8Array(bytes.subarray(offset, offset + length));
    },
    close() {},
  };
  return file;
}
