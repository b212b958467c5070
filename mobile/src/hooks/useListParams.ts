import { useNavigation, useRoute, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';

/**
 * For a list whose chip is a route param. It returns the way for the list to set its params, and calls
 * `onOpened` when a link sets them, so that an old search cannot hide records that the link promised.
 */
export function useListParams<Params extends object>(onOpened: () => void): (params: Params) => void {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { params } = useRoute();
  const known = useRef(params);
  useLayoutEffect(() => {
    if (params && params !== known.current) onOpened();
    known.current = params;
  });
  return (next) => {
    known.current = next;
    navigation.replaceParams(next);
  };
}
