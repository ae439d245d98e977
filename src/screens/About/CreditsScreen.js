import { AppBar } from '../../components/AppBar.js';
import { AppText } from '../../components/AppText.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { Row } from '../../components/Row.js';
import { RowGroup } from '../../components/RowGroup.js';
import { Screen } from '../../components/Screen.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import { CREDITS } from './credits.js';

export function CreditsScreen() {
  const [openUrl] = useAsyncAction(useServices().system.openUrl);
  return (
    <Screen>
      <AppBar title="Credits" />
      <FormScrollView>
        <AppText color="textSecondary">Dapple is built on freely shared work.</AppText>
        <RowGroup>
          {CREDITS.map(({ title, detail, license, url }) => (
            <Row
              key={title}
              role="link"
              label={title}
              detail={`${detail}\n${license}`}
              onPress={() => openUrl(url)}
            />
          ))}
        </RowGroup>
      </FormScrollView>
    </Screen>
  );
}
