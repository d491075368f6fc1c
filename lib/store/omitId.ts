export function omitId(
  ids: ReadonlySet<string>,
  id: string,
): ReadonlySet<string> {
  const remainingIds = new Set(ids);
  remainingIds.delete(id);
  return remainingIds;
}
