/** Long enough for a screen reader to pick the message up. */
const LINGER_MS = 1000;

// A live region is only heard if it is in the page before its text changes.
const region = document.createElement("div");
region.setAttribute("aria-live", "polite");
region.style.cssText = "position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)";
document.body.append(region);

export function announce(message: string): void {
  const line = region.appendChild(document.createElement("p"));
  line.textContent = message;
  setTimeout(() => line.remove(), LINGER_MS);
}
