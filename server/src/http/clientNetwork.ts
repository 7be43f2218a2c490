import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context } from "hono";
import { isIP, isIPv6 } from "node:net";

/** Who is asking, for counting tries. Each trusted proxy adds one entry to X-Forwarded-For. */
export function clientNetwork(c: Context, trustedProxies: number): string {
  const hops = c.req.header("x-forwarded-for")?.split(",") ?? [];
  const forwarded = trustedProxies > 0 ? hops.at(-trustedProxies)?.trim() : undefined;
  return networkOf(
    forwarded && isIP(forwarded) ? forwarded : (getConnInfo(c).remote.address ?? "")
  );
}

/** One IPv6 customer holds a whole /64, so its addresses count as one. */
function networkOf(address: string): string {
  if (!isIPv6(address) || address.includes(".")) return address;
  const [head = [], tail = []] = address.split("::").map((part) => part.split(":").filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill("0"), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16))
    .join(":");
}
