export const NO_VALUES: readonly never[] = Object.freeze([])

/** Keyed values in named groups. A group's array is built on demand and reused until it changes. */
export class GroupedValues<Value> {
  private readonly valuesByGroup = new Map<string, Map<string, Value>>()
  private readonly groupsByKey = new Map<string, string[]>()
  private readonly snapshots = new Map<string, readonly Value[]>()

  get(group: string, key: string): Value | undefined {
    return this.valuesByGroup.get(group)?.get(key)
  }

  getCount(group: string): number {
    return this.valuesByGroup.get(group)?.size ?? 0
  }

  getValues(group: string): readonly Value[] {
    const values = this.valuesByGroup.get(group)
    if (!values) {
      return NO_VALUES
    }
    const snapshot = this.snapshots.get(group) ?? [...values.values()]
    this.snapshots.set(group, snapshot)
    return snapshot
  }

  /** Puts `value` in exactly `groups`. */
  set(key: string, value: Value, groups: string[]): void {
    this.removeFromGroups(key, groups)
    this.groupsByKey.set(key, groups)
    for (const group of groups) {
      const values = this.valuesByGroup.get(group) ?? new Map<string, Value>()
      if (values.get(key) !== value) {
        this.valuesByGroup.set(group, values.set(key, value))
        this.snapshots.delete(group)
      }
    }
  }

  delete(key: string): void {
    this.removeFromGroups(key, [])
    this.groupsByKey.delete(key)
  }

  private removeFromGroups(key: string, keptGroups: string[]): void {
    for (const group of this.groupsByKey.get(key) ?? []) {
      const values = this.valuesByGroup.get(group)
      if (values && !keptGroups.includes(group)) {
        values.delete(key)
        this.snapshots.delete(group)
        if (values.size === 0) {
          this.valuesByGroup.delete(group)
        }
      }
    }
  }
}
