import type { ReactElement } from 'react';

import { DEMO_STORES } from '../../fake-store/demo/demoStores';

const credentialRows = [DEMO_STORES.main, DEMO_STORES.second].map(store => ({
  storeName: store.storeName,
  fields: [
    { label: 'Address', value: store.baseUrl },
    { label: 'Key', value: store.connectionKey },
  ],
}));

export function DemoCredentials({ onCopy }: { onCopy: (text: string) => void }): ReactElement {
  return (
    <div className="credentials">
      {credentialRows.map(({ storeName, fields }) => (
        <section key={storeName} aria-label={storeName}>
          <h2>{storeName}</h2>
          {fields.map(({ label, value }) => (
            <p key={label}>
              <span>{label}</span>
              <code>{value}</code>
              <button type="button" aria-label={`Copy ${label}`} onClick={() => onCopy(value)}>
                Copy
              </button>
            </p>
          ))}
        </section>
      ))}
    </div>
  );
}
