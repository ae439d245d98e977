import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Wifi from 'lucide-react-native/icons/wifi';
import { useDispatch, useSelector } from 'react-redux';
import { Row } from '../../components/Row.js';
import { RowGroup } from '../../components/RowGroup.js';
import { Toggle } from '../../components/Toggle.js';
import { useOptimisticValue } from '../../hooks/useOptimisticValue.js';
import { saveIsWifiOnly, selectIsWifiOnly } from '../../store/preferencesSlice.js';
import { selectPendingJobs } from '../../store/uploadsSlice.js';

const WIFI_ONLY_LABEL = 'Upload on Wi-Fi only';

export function UploadRows() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const pendingCount = useSelector(selectPendingJobs).length;
  const [isWifiOnly, changeIsWifiOnly] = useOptimisticValue(
    useSelector(selectIsWifiOnly),
    (value) => dispatch(saveIsWifiOnly(value)),
  );

  return (
    <RowGroup>
      <Row
        icon={Wifi}
        label={WIFI_ONLY_LABEL}
        trailing={<Toggle label={WIFI_ONLY_LABEL} value={isWifiOnly} onChange={changeIsWifiOnly} />}
      />
      <Row
        icon={CloudUpload}
        label="Upload queue"
        value={pendingCount > 0 && `${pendingCount} waiting`}
        onPress={() => navigation.navigate('UploadQueue')}
      />
    </RowGroup>
  );
}
