/** Sets of numbers as ascending typed arrays, which take little memory. */
export type Sorted = Int32Array

export const nothing: Sorted = new Int32Array()

/** The first place at or after `from` that holds `value` or more. */
function seek(
  sorted: Sorted | Float64Array,
  value: number,
  from: number,
): number {
  let low = from
  let high = from
  // Strides double, so that a near answer is found in a few steps.
  for (
    let stride = 1;
    high < sorted.length && sorted[high]! < value;
    stride *= 2
  ) {
    low = high + 1
    high += stride
  }
  high = Math.min(high, sorted.length)
  while (low < high) {
    const middle = (low + high) >>> 1
    if (sorted[middle]! < value) low = middle + 1
    else high = middle
  }
  return low
}

export function includes(sorted: Float64Array, value: number): boolean {
  return sorted[seek(sorted, value, 0)] === value
}

/** What both hold, or its first `most` values. */
export function intersect(a: Sorted, b: Sorted, most = Infinity): Sorted {
  const common = new Int32Array(Math.min(a.length, b.length, most))
  let [size, inA, inB] = [0, 0, 0]
  while (size < common.length && inA < a.length && inB < b.length) {
    const left = a[inA]!
    const right = b[inB]!
    if (left < right) inA = seek(a, right, inA + 1)
    else if (right < left) inB = seek(b, left, inB + 1)
    else {
      common[size++] = left
      inA++
      inB++
    }
  }
  return common.subarray(0, size)
}

export function overlap(a: Sorted, b: Sorted): boolean {
  return intersect(a, b, 1).length > 0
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

  lengthAt(list: number): number {
    return this.starts[list + 1]! - this.starts[list]!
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
