import { formatPosition, positionOf, usesMiles } from '@dispatch/domain';
import { getCountry } from 'countries-and-timezones';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Fact } from '@/components/fact';
import { joinParts } from '@/components/format';
import { Card, Row, Section } from '@/components/layout';
import { useGuardedMutation } from '@/components/use-guarded-mutation';
import type { HomeProps } from '@/navigation/routes';
import { useSession, useShop } from '@/queries/session';
import { keepShop } from '@/runtime/shop';
import { TopBanner } from '../top-banner';

const NOT_SET = 'Not set';

export function ShopCard({ onEdit }: { onEdit: () => void }): ReactElement | null {
  const shop = useShop();
  if (!shop.isKnown) return null;
  const place = positionOf(shop);
  const country = shop.country && (getCountry(shop.country)?.name ?? shop.country);
  return (
    <Section title="Your shop">
      <Card>
        <Fact label="Name">{shop.name ?? NOT_SET}</Fact>
        <Fact isTyped label="Phone">
          {shop.phone ?? NOT_SET}
        </Fact>
        <Fact label="Place">{place ? formatPosition(place) : NOT_SET}</Fact>
        <Fact label="Time zone">{shop.timeZone?.replaceAll('_', ' ') ?? NOT_SET}</Fact>
        <Fact label="Country">
          {country ? joinParts(country, usesMiles(shop) ? 'miles' : 'kilometres') : NOT_SET}
        </Fact>
        <Row>
          <Button isSmall look="tinted" icon="edit" label="Edit shop" onPress={onEdit} />
        </Row>
      </Card>
    </Section>
  );
}

/** Asks a shop from before the record to fill it. Either answer counts for all admins. */
export function ShopQuestion({ open }: Pick<HomeProps, 'open'>): ReactElement | null {
  const { api } = useSession();
  const declining = useGuardedMutation(() => api.call('editShop', { body: {} }).then(keepShop));
  if (!useShop().isAskedFor) return null;
  return (
    <TopBanner
      tone="info"
      icon="store"
      title="Add your shop’s details"
      detail={
        declining.errorMessage ??
        'Its name goes on reports, and its time zone sets “today”. They are under Profile.'
      }
      actions={[
        { label: 'Add details', onPress: () => open('Shop') },
        { label: 'Not now', onPress: () => declining.mutate() },
      ]}
    />
  );
}
