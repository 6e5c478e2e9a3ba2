/** Runs `work` on something that was just opened, and closes it whatever happens. */
export async function closing<Resource extends { close(): Promise<void> }, Result>(
  opening: Resource | Promise<Resource>,
  work: (resource: Resource) => Promise<Result>,
): Promise<Result> {
  const resource = await opening;
  try {
    return await work(resource);
  } finally {
    await resource.close();
  }
}
