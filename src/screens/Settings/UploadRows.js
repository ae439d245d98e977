import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Wifi from 'lucide-react-native/icons/wifi';
import { useDispatch, useSelector } from 'react-redux';
import { Row } from '../../components/Row.js';
import { RowGroup } from '../../components/RowGroup.js';
import { ToggleRow } from '../../components/ToggleRow.js';
import { useOptimisticValue } from '../../hooks/useOptimisticValue.js';
import { saveIsWifiOnly, selectIsWifiOnly } from '../../store/preferencesSlice.js';
import { selectPendingJobs } from '../../store/uploadsSlice.js';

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
      <ToggleRow
        icon={Wifi}
        label="Upload on Wi-Fi only"
        value={isWifiOnly}
        onChange={changeIsWifiOnly}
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
