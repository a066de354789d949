import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export async function saveCsv(bytes: ArrayBuffer, name: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, {
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
    dialogTitle: name,
  });
}
