import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Row gap="xxs" align="flex-start">
      <Icon name="alert-circle" color="error" />
      <AppText role="alert" variant="subhead" weight="medium" color="error" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
