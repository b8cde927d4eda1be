import type { Field } from '../../ui/form/use-form';

/** Returns a switch's field that is on while the list in `field` includes `item`. */
export function createMembershipField<Item>(field: Field<Item[]>, item: Item): Field<boolean> {
  const otherItems = field.value.filter((selectedItem) => selectedItem !== item);

  return {
    value: field.value.includes(item),
    onChange: (isSelected) => field.onChange(isSelected ? [...otherItems, item] : otherItems),
  };
}
