/** Leaves the error's message out, since drivers quote values such as addresses in it. */
export function logFailure(activity: string, error: unknown): void {
  const { name, code, stack } = (error ?? {}) as Partial<NodeJS.ErrnoException>;
  const frames = stack?.split("\n").filter((line) => line.startsWith("    at ")) ?? [];
  console.error([`${activity} failed: ${code ?? name}`, ...frames].join("\n"));
}
