import { StyleSheet } from 'react-native';
import { PAGE_SIZE } from '../../../validation/paging';
import { GAP } from '../../constants/layout';
import { formatNumber } from '../../utils/figures';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

export function Pager({ page, total = 0, onChange }) {
  const pages = Math.max(page, Math.ceil(total / PAGE_SIZE));
  if (pages === 1) return null;
  return (
    <Row spread wrap style={styles.pager}>
      <Button kind="tinted" title="Previous" disabled={page === 1} onPress={() => onChange(page - 1)} />
      <Text type="label" tone="muted">
        Page {formatNumber(page)} of {formatNumber(pages)}
      </Text>
      <Button kind="tinted" title="Next" disabled={page === pages} onPress={() => onChange(page + 1)} />
    </Row>
  );
}

const styles = StyleSheet.create({ pager: { paddingTop: GAP.medium } });
