import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context } from "hono";
import { isIP, isIPv6 } from "node:net";
import type { Network } from "../accounts/tryLimits";
import type { Settings } from "../settings";

/** Who is asking, for counting tries. Each trusted proxy adds one entry to X-Forwarded-For. */
export function clientNetwork(c: Context, settings: Settings): Network {
  const trustedProxies = settings.TRUSTED_PROXIES;
  const hops = c.req.header("x-forwarded-for")?.split(",") ?? [];
  const forwarded = trustedProxies > 0 ? hops.at(-trustedProxies)?.trim() : undefined;
  const address = forwarded && isIP(forwarded) ? forwarded : getConnInfo(c).remote.address;
  const withoutZone = (address ?? "").replace(/%.*/, "");
  return { address: networkOf(withoutZone), triesPerHour: settings.AUTH_TRIES_PER_HOUR };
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
