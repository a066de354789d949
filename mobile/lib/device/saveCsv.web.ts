/** Some browsers read the address well after the click. */
const KEEP_MS = 60_000;

export function saveCsv(bytes: ArrayBuffer, name: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: "text/csv" }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
  return Promise.resolve();
}
