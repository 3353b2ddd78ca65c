import { useJoinJointPurchase, useListJointPurchasesInfinite } from '@varanda/api';
import { JoinJointPurchaseBody } from '@varanda/api/validation';
import { Button, Card, Row } from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormText } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { ConfirmSheet } from '@/components/sheets';
import { PAGED } from '@/data/queryClient';
import { tCommon } from '@/i18n/common';
import { useCondo } from '@/session/AccountProvider';
import { GoalProgress } from '../CampaignParts';
import { useLiveCampaigns } from '../hooks';
import { JointHeading } from './JointHeading';
import { tJoint } from './messages';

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
    <>
      <Row stack>
        <Button
          fill
          variant="secondary"
          label={tJoint('enterCode')}
          onPress={() => setIsOpen(true)}
        />
        <Button fill label={tJoint('create')} onPress={() => router.push('/joint-purchases/new')} />
      </Row>
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={tJoint('joinTitle')}
        text={tJoint('codeText', { condo: condo.name })}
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
    </>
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
