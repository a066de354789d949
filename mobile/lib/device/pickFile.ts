import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

/** `body` is read only when it is sent, so a file can be refused by its size first. */
export type PickedFile = { name: string; size: number; body: Blob };

/** Resolves to null if the user backs out. Any type is offered, as phones label CSV files in many ways. */
export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const body = new File(asset.uri);
  return { name: asset.name, size: body.size, body };
}
