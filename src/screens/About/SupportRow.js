import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Row } from '../../components/Row.js';
import { showToast } from '../../components/Toasts.js';
import { useServices } from '../../hooks/useServices.js';

export function SupportRow() {
  const { config, system, systemShare } = useServices();

  async function contactSupport() {
    try {
      await system.openUrl(`mailto:${config.supportEmail}`);
    } catch {
      // The phone has no mail app.
      await systemShare.copyText(config.supportEmail);
      showToast('Support address copied.');
    }
  }

  return (
    <Row
      icon={LifeBuoy}
      label="Contact support"
      detail={config.supportEmail}
      onPress={contactSupport}
    />
  );
}
