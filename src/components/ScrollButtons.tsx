import { useTranslation } from 'react-i18next';
import type { ScrollPager } from '../hooks/useScrollPager';
import { BigButton } from './BigButton';
import { ButtonRow } from './ButtonRow';
import { PinnedArea } from './PinnedArea';

export function ScrollButtons({ pager }: { pager: ScrollPager }) {
  const { t } = useTranslation();
  return (
    <PinnedArea>
      <ButtonRow>
        <BigButton
          label={t('common.up')}
          icon="chevron-up"
          size="minimum"
          isDisabled={!pager.canScrollUp}
          onPress={() => pager.scrollByPages(-1)}
        />
        <BigButton
          label={t('common.down')}
          icon="chevron-down"
          size="minimum"
          isDisabled={!pager.canScrollDown}
          onPress={() => pager.scrollByPages(1)}
        />
      </ButtonRow>
    </PinnedArea>
  );
}
