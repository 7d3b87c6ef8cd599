import type { ScreenProps } from '../../../shared/navigation';
import { ReviewDesk } from '../components/review/ReviewDesk';

export function ReviewScreen({ navigation, route: { params } }: ScreenProps<'Review'>) {
  return (
    <ReviewDesk
      id={params.id}
      ids={params.pile?.split('_')}
      manually={params.enter === 'manually'}
      onOpen={id => navigation.setParams({ id, enter: undefined })}
      onEnd={navigation.goBack}
    />
  );
}
