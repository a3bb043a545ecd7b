import {useSyncExternalStore} from 'react';
import {getOption, OPTIONS, setOption} from './options';
import {getOutputs, subscribeToOutputs} from './outputLog';

const ControlPanel = () => {
  const outputs = useSyncExternalStore(subscribeToOutputs, getOutputs);
  return (
    <>
      <h2>Preview controls</h2>
      {Object.entries(OPTIONS).map(([name, {label, choices}]) => (
        <label key={name}>
          {label}
          <select
            defaultValue={getOption(name)}
            onChange={event => setOption(name, event.target.value)}>
            {choices.map(([value, choiceLabel]) => (
              <option key={value} value={value}>
                {choiceLabel}
              </option>
            ))}
          </select>
        </label>
      ))}
      <h2>Handed to the phone</h2>
      {outputs.length === 0 && (
        <p>Texts, copies, calls and files appear here.</p>
      )}
      {outputs.map(({id, title, text, url}) => (
        <article key={id}>
          <h3>{title}</h3>
          {url ? (
            <a href={url} download={title}>
              Download
            </a>
          ) : (
            text
          )}
        </article>
      ))}
    </>
  );
};

export default ControlPanel;
