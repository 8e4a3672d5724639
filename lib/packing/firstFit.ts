/** Puts each size in the first bin with room for it, in O(n log n). Returns the bin indexes. */
export function assignFirstFit(sizes: readonly number[], capacity: number): number[] {
  let leafCount = 1;
  while (leafCount < sizes.length) leafCount *= 2;

  // A segment tree with one leaf per bin. Each node holds the most free space in any bin below it.
  const freeSpaceTree = new Float64Array(2 * leafCount).fill(capacity);
  const getFreeSpace = (node: number): number => freeSpaceTree[node] ?? 0;

  return sizes.map((size) => {
    let node = 1;
    while (node < leafCount) node = getFreeSpace(2 * node) >= size ? 2 * node : 2 * node + 1;

    freeSpaceTree[node] = getFreeSpace(node) - size;
    for (let parent = Math.floor(node / 2); parent >= 1; parent = Math.floor(parent / 2)) {
      freeSpaceTree[parent] = Math.max(getFreeSpace(2 * parent), getFreeSpace(2 * parent + 1));
    }
    return node - leafCount;
  });
}
