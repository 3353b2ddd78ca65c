import {
  type JointPurchaseLine,
  useJoinJointPurchase,
  useListJointPurchasesInfinite,
} from '@varanda/api';
import { JoinJointPurchaseBody } from '@varanda/api/validation';
import { Badge, Button, Card, Column, IconTile, Row, Text } from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormText } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { ConfirmSheet } from '@/components/sheets';
import { PAGED } from '@/data/queryClient';
import { getCategoryTile } from '@/features/spending/categories';
import { tCommon } from '@/i18n/common';
import { useCondo } from '@/session/AccountProvider';
import { GoalProgress, PriceTag, StatusBadge } from '../CampaignParts';
import { useLiveCampaigns } from '../hooks';
import { tJoint } from './messages';

export function JointHeading(props: { purchase: JointPurchaseLine; isLarge?: boolean }) {
  const { purchase, isLarge } = props;
  return (
    <>
      <Row>
        {!isLarge && <IconTile {...getCategoryTile(purchase.category)} size={56} />}
        <Column gap="none" fill>
          <Text variant={isLarge ? 'heading' : 'subheading'}>{purchase.title}</Text>
          <PriceTag
            priceCents={purchase.priceCents}
            comparisonCents={purchase.previousPriceCents}
            variant={isLarge ? 'amount' : 'heading'}
          />
        </Column>
      </Row>
      <Row gap="xs" wrap>
        <StatusBadge campaign={purchase} />
        <Badge tone="info" label={tJoint('condoCount', { count: purchase.participantCount })} />
      </Row>
    </>
  );
}

function FooterActions() {
  const condo = useCondo();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const [isOpen, setIsOpen] = useState(Boolean(code));
  const { control, handleSubmit } = useAppForm(JoinJointPurchaseBody, { code });
  const join = useJoinJointPurchase({
    mutation: {
      onSuccess({ id }) {
        setIsOpen(false);
        router.push(`/joint-purchases/${id}`);
      },
    },
  });
  return (
    <Row>
      <Button
        fill
        variant="secondary"
        label={tJoint('enterCode')}
        onPress={() => setIsOpen(true)}
      />
      <Button fill label={tJoint('create')} onPress={() => router.push('/joint-purchases/new')} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={condo.name}
        text={tJoint('codeText')}
        confirmLabel={tCommon('continue')}
        mutation={join}
        onConfirm={handleSubmit((data) => join.mutate({ condoId: condo.id, data }))}
      >
        <FormText
          control={control}
          name="code"
          label={tJoint('code')}
          large
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </ConfirmSheet>
    </Row>
  );
}

export function JointPurchasesScreen() {
  const { id, isManager } = useCondo();
  const query = useListJointPurchasesInfinite(id, {}, PAGED);
  useLiveCampaigns();
  return (
    <ScreenFrame title={tJoint('purchases')} footer={isManager && <FooterActions />}>
      <PagedList
        query={query}
        layout="cards"
        renderItem={(purchase) => (
          <Card onPress={() => router.push(`/joint-purchases/${purchase.id}`)}>
            <JointHeading purchase={purchase} />
            <GoalProgress campaign={purchase} />
          </Card>
        )}
        empty={{
          icon: 'business',
          tone: 'info',
          title: tJoint('empty'),
          text: tJoint('emptyText'),
        }}
      />
    </ScreenFrame>
  );
}
