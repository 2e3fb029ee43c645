import { router, useLocalSearchParams } from 'expo-router';

/** Keeps a choice in the route parameter `name`, so that a link can set it. The default is the first option. */
export function useRouteOption<const Options extends readonly [{ value: string }, ...{ value: string }[]]>(
  name: string,
  options: Options,
): [option: Options[number], selectOption: (value: Options[number]['value']) => void] {
  const parameter = useLocalSearchParams()[name];
  return [
    options.find(({ value }) => value === parameter) ?? options[0],
    (value) => router.setParams({ [name]: value }),
  ];
}
