import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile() {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.length) return null;
  const [{ name, uri, file }] = assets;
  URL.revokeObjectURL(uri);
  return {
    name,
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    close() {},
  };
}
