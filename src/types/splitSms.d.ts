declare module "split-sms" {
  export function split(
    message: string,
    options: { summary: true }
  ): { characterSet: "GSM" | "Unicode"; parts: unknown[] };
}
