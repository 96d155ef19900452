/** A value of a fake that outlives the app process, as the device's own state does. */
export interface StoredValue<Value> {
  get: () => Value;
  set: (value: Value) => void;
}

export function createMemoryValue<Value>(initialValue: Value): StoredValue<Value> {
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
    },
  };
}
