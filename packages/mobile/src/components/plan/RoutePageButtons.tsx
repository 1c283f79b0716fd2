// Earlier and Later, below a search's results.
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks/common/useConnection';
import type { RouteResults } from '../../hooks/plan/useRouteResults';
import { Button, Row } from '../common';

const PAGE_BUTTONS = [
  { direction: 'earlier', icon: ArrowUp },
  { direction: 'later', icon: ArrowDown },
] as const;

export function RoutePageButtons({ results }: { results: RouteResults }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Row>
      {PAGE_BUTTONS.map(({ direction, icon }) => (
        <Button
          key={direction}
          compact
          variant="secondary"
          icon={icon}
          label={t(`plan.${direction}`)}
          loading={results.loadingPage === direction}
          disabled={isOffline}
          onPress={() => results.loadPage(direction)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
