import {useQuery} from '@tanstack/react-query';
import {useServices} from '@/context/services';

/** A card's paper printings, newest first. */
export function usePrintings(name: string, enabled = true) {
  const {cards} = useServices();
  return useQuery({
    queryKey: ['printings', name],
    queryFn: ({signal}) => cards.printings(name, {signal}),
    enabled,
  });
}
