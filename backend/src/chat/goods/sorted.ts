/** Sets of numbers as ascending typed arrays, which take little memory. */
export type Sorted = Int32Array

export const nothing: Sorted = new Int32Array()

export function includes(sorted: ArrayLike<number>, value: number): boolean {
  let low = 0
  let high = sorted.length
  while (low < high) {
    const middle = (low + high) >>> 1
    if ((sorted[middle] ?? value) < value) low = middle + 1
    else high = middle
  }
  return sorted[low] === value
}

export function intersect(a: Sorted, b: Sorted): Sorted {
  if (a.length > b.length) return intersect(b, a)
  const common = new Int32Array(a.length)
  let size = 0
  for (const value of a) if (includes(b, value)) common[size++] = value
  return common.subarray(0, size)
}

export function overlap(a: Sorted, b: Sorted): boolean {
  return a.length > b.length
    ? overlap(b, a)
    : a.some((value) => includes(b, value))
}

/** Many short lists of numbers, packed end to end. */
export class PackedLists {
  private constructor(
    private readonly values: Int32Array,
    private readonly starts: Int32Array,
  ) {}

  /** `starts` has one entry for each list, and a last one for the end. */
  static of(values: number[], starts: number[]): PackedLists {
    return new PackedLists(Int32Array.from(values), Int32Array.from(starts))
  }

  at(list: number): Int32Array {
    return this.values.subarray(this.starts[list], this.starts[list + 1])
  }

  /** For each value below `size`, the lists that hold it, in order. */
  inverted(size: number): PackedLists {
    const starts = new Int32Array(size + 1)
    for (const value of this.values) starts[value + 1]!++
    for (let value = 0; value < size; value++) {
      starts[value + 1]! += starts[value]!
    }
    const free = starts.slice()
    const lists = new Int32Array(this.values.length)
    for (let list = 0; list < this.starts.length - 1; list++) {
      for (const value of this.at(list)) lists[free[value]!++] = list
    }
    return new PackedLists(lists, starts)
  }
}
