import { getDocumentAsync } from "expo-document-picker";

import type { PickedFile } from "./pickFile";

export async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? { name: file.name, size: file.size, body: file } : null;
}
