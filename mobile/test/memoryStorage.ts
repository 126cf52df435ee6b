import type { KeyValuePair, KeyValueStorage } from '@/store/keyValueStorage'

export class MemoryStorage implements KeyValueStorage {
  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()]
  }

  async multiGet(keys: string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.values.get(key) ?? null])
  }

  async multiSet(pairs: KeyValuePair[]): Promise<void> {
    pairs.forEach(([key, value]) => this.values.set(key, value))
  }

  async multiRemove(keys: string[]): Promise<void> {
    keys.forEach((key) => this.values.delete(key))
  }
}
