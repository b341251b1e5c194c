import { StyleSheet, View } from 'react-native';

import { layout } from '@presentation/base/theme/layout';
import { AuthButtons } from '@presentation/base/widgets/account/auth-buttons';
import { Logo } from '@presentation/base/widgets/brand/logo';
import { Card } from '@presentation/base/widgets/layout/card';
import { ScrollBody, StackScreen } from '@presentation/base/widgets/layout/stack-screen';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { IconTile } from '@presentation/base/widgets/text/icon';
import { useTranslator } from '@presentation/i18n/use-translator';

const BENEFITS = [
  { icon: 'recipes', messageKey: 'welcome.capture' },
  { icon: 'produce', messageKey: 'welcome.merge' },
  { icon: 'members', messageKey: 'welcome.offline' },
] as const;

export function WelcomeScreen() {
  const { translate } = useTranslator();
  return (
    <StackScreen column="form" footer={<AuthButtons />}>
      <ScrollBody column="form" isCentered>
        <View style={styles.brand}>
          <Logo size={112} />
          <AppText variant="display" tone="primary" role="heading">
            Korbello
          </AppText>
        </View>
        <AppText variant="title" isCentered>
          {translate('welcome.headline')}
        </AppText>
        <Card isPadded>
          {BENEFITS.map(({ icon, messageKey }) => (
            <View key={icon} style={layout.row}>
              <IconTile name={icon} />
              <AppText style={layout.fill}>{translate(messageKey)}</AppText>
            </View>
          ))}
        </Card>
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ brand: { alignItems: 'center' } });
