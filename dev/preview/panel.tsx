import { useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { LOGINS, SAMPLE_PASSWORD } from '../sample/logins';

const LatestCode = () => {
  const [latest, setLatest] = useState<{ to?: string; code?: string }>({});

  useEffect(() => {
    const read = () =>
      fetch('/api/dev/latest-code')
        .then(reply => reply.json())
        .then(setLatest, () => setLatest({}));
    const timer = setInterval(read, 1000);
    return () => clearInterval(timer);
  }, []);

  return latest.code ? (
    <p>
      <b>{latest.code}</b> for {latest.to}
    </p>
  ) : (
    <p>None yet. Ask for one with any address.</p>
  );
};

const Panel = () => (
  <>
    <h1>Andante preview</h1>
    <p>Each browser tab is a phone of its own.</p>
    <h2>Latest mailed code</h2>
    <LatestCode />
    <h2>Sample logins</h2>
    <dl>
      {Object.values(LOGINS).map(({ email, who }) => (
        <div key={email}>
          <dt>{email}</dt>
          <dd>{who}</dd>
        </div>
      ))}
    </dl>
    <p>
      Password: <b>{SAMPLE_PASSWORD}</b>
    </p>
    <h2>Sample cards</h2>
    <p>
      <b>4242 4242 4242 4242</b> is approved.
    </p>
    <p>
      <b>4000 0000 0000 0002</b> is declined.
    </p>
  </>
);

const panel = document.getElementById('panel');
if (panel) {
  createRoot(panel).render(<Panel />);
}
