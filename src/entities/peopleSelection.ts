type SelectableGroup = { id: string; memberIds: readonly string[] };

/** Toggles the person or group `id`. A group toggles all its members, and stays selected only while they all are. */
export function toggleSelection(
  selectedIds: readonly string[],
  id: string,
  groups: readonly SelectableGroup[],
): string[] {
  const toggledIds = [id, ...(groups.find((group) => group.id === id)?.memberIds ?? [])];
  if (!selectedIds.includes(id)) return [...new Set([...selectedIds, ...toggledIds])];

  const incompleteGroups = groups.filter(({ memberIds }) =>
    memberIds.some((memberId) => toggledIds.includes(memberId)),
  );
  const removedIds = new Set([...toggledIds, ...incompleteGroups.map((group) => group.id)]);
  return selectedIds.filter((selectedId) => !removedIds.has(selectedId));
}
