import { useController } from 'react-hook-form';
import { NetworkToggles } from '../networks/NetworkToggles.js';
import { SectionTitle } from '../SectionTitle.js';

/** The form field `networks`. `children` are rows under the networks'. */
export function NetworkFields({ control, postId, children }) {
  const { value, onChange } = useController({ control, name: 'networks' }).field;
  return (
    <>
      <SectionTitle>Also send to</SectionTitle>
      <NetworkToggles value={value} onChange={onChange} postId={postId}>
        {children}
      </NetworkToggles>
    </>
  );
}
