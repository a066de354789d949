import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { freePort, launch, type Running, waitFor, waitForOutput } from "../processes";

// Where Debian's kannel and kannel-extras packages put them.
const BEARERBOX = "/usr/sbin/bearerbox";
const SMSBOX = "/usr/sbin/smsbox";
const FAKESMSC = "/usr/lib/kannel/test/fakesmsc";

export interface Kannel {
  /** The value for SMS_URL. */
  url: string;
  /** What has reached the operator's side. */
  received(): { to: string; text: string }[];
  /** Stops and restarts the part that takes requests. */
  goDown: () => Promise<void>;
  comeBack: () => Promise<void>;
  close(): Promise<void>;
}

/** The real Kannel, with its own fake operator behind it. */
export async function startKannel(): Promise<Kannel> {
  const [admin, boxes, operator, sendsms] = await Promise.all([
    freePort(),
    freePort(),
    freePort(),
    freePort(),
  ]);
  const folder = mkdtempSync(path.join(tmpdir(), "county-revenue-kannel-"));
  const config = path.join(folder, "kannel.conf");
  writeFileSync(
    config,
    `group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = scratch
smsbox-port = ${boxes}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = ${operator}
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsms}
sendsms-interface = 127.0.0.1
global-sender = COUNTY

group = sendsms-user
username = revenue
password = scratch
max-messages = 3
concatenation = true
`,
  );
  const url = `http://127.0.0.1:${sendsms}/cgi-bin/sendsms?username=revenue&password=scratch`;

  const bearerbox = launch(BEARERBOX, ["-v", "1", config]);
  await waitForOutput(bearerbox, /Start-up done/);
  const fakesmsc = launch(FAKESMSC, [
    "-H",
    "127.0.0.1",
    "-r",
    String(operator),
    "-m",
    "0",
    "1 2 text unused",
  ]);
  await waitForOutput(bearerbox, /Fakesmsc client connected/);

  let smsbox: Running;
  async function comeBack(): Promise<void> {
    smsbox = launch(SMSBOX, ["-v", "1", config]);
    await waitForOutput(smsbox, /Connected to bearerbox/);
    await waitFor("Kannel's sendsms port", () => fetch(url).catch(() => null));
  }
  await comeBack();

  return {
    url,
    received: () =>
      [...fakesmsc.output().matchAll(/Got message \d+: <COUNTY (\S+) text (.*)>$/gm)].map(
        ([, to = "", text = ""]) => ({ to, text }),
      ),
    goDown: async () => void (await smsbox.stop("SIGKILL")),
    comeBack,
    async close() {
      await Promise.all([smsbox, fakesmsc, bearerbox].map((part) => part.stop("SIGKILL")));
      rmSync(folder, { recursive: true });
    },
  };
}
