import { useReducer, useState } from 'react'

import { AppText } from '../components/AppText.js'
import { ListCard } from '../components/Card.js'
import { Chip, ChipGroup } from '../components/Chip.js'
import { Section } from '../components/Section.js'
import { Sheet } from '../components/Sheet.js'
import { SwitchRow } from '../components/SwitchRow.js'
import { Touchable } from '../components/Touchable.js'
import { formatReceiverAddress } from '../domain/receiver/address.js'
import { SOLAR_SCENARIOS } from '../test/fakes/fakeSolarSource.js'
import { FAKE_RECEIVER_URL, SCENARIO_NAMES } from './receiver/fakeReceiver.js'
import { SampleDataSection, useJournalLoader } from './sampleJournal/SampleDataSection.js'

function ScenarioChips({ names, fake, onChange }) {
  return (
    <ChipGroup>
      {names.map((name) => (
        <Chip
          key={name}
          label={name}
          isSelected={name === fake.getScenario()}
          onPress={() => {
            fake.setScenario(name)
            onChange()
          }}
        />
      ))}
    </ChipGroup>
  )
}

/** A tab on the right edge that opens the sample data and the controls of the fakes. */
export function DevControls({ fakes: { fakeReceiver, solarSource } }) {
  const [isOpen, setIsOpen] = useState(false)
  const loader = useJournalLoader()
  // The fakes hold their own state, so a change to one has to trigger a render.
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0)

  return (
    <>
      <Touchable
        aria-label="Developer controls"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        className="absolute right-0 top-[45%] w-4 items-center rounded-l-lg bg-outline py-2"
      >
        <AppText variant="badge">{'D\nE\nV'}</AppText>
      </Touchable>
      <Sheet isVisible={isOpen} title="Developer controls" onClose={() => setIsOpen(false)}>
        <SampleDataSection loader={loader} />
        <Section title={`Fake receiver at ${formatReceiverAddress(FAKE_RECEIVER_URL)}`}>
          <ScenarioChips names={SCENARIO_NAMES} fake={fakeReceiver} onChange={forceRender} />
          <ListCard>
            <SwitchRow
              title="Point the dish at the ground"
              subtitle="Removes the hydrogen line, for capturing a reference"
              isOn={fakeReceiver.getPointingAtGround()}
              onChange={(isOn) => {
                fakeReceiver.setPointingAtGround(isOn)
                forceRender()
              }}
            />
          </ListCard>
        </Section>
        <Section title="Fake NOAA">
          <ScenarioChips names={SOLAR_SCENARIOS} fake={solarSource} onChange={forceRender} />
        </Section>
      </Sheet>
    </>
  )
}
