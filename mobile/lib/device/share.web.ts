import { copyText } from "./clipboard";

export const PAGE_ACTION: "pdf" | "print" = "print";

/** Most desktop browsers have no share sheet, and there the text is copied. */
export async function shareText(text: string): Promise<"shared" | "copied"> {
  if (typeof navigator.share !== "function") {
    if (await copyText(text)) return "copied";
    throw new Error("The browser allows neither sharing nor copying.");
  }
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== "AbortError") throw error;
  });
  return "shared";
}

/** Prints the page alone, from a frame in which no script can run. */
export function sharePage(html: string, name: string): Promise<void> {
  const frame = document.createElement("iframe");
  frame.title = name;
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.style.cssText = "position:fixed;width:0;height:0;border:0;visibility:hidden";
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.onload = () => {
      frame.contentWindow?.addEventListener("afterprint", () => setTimeout(() => frame.remove()));
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
}
