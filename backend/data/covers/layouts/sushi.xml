<g>
  <include part="table"/>
  <include part="chopsticks" transform="translate(8 0)"/>
  <include part="board" transform="scale(.97)"/>
  <first>
    <repeat if-title="onigiri|rice ball|jumeok|musubi" at="-72 -42 -8; 56 -48 8; -22 58">
      <path d="M0 -36L40 30H-40z" fill="{grain -5}" stroke="{grain -5}" stroke-width="34"/>
      <scatter of="grain" count="150" shadow="none" area="polygon -12 -54 12 -54 58 26 48 48 -48 48 -58 26"/>
      <scatter of="piece herb" count="7" max-extent="7" area="circle 0 -12 28"/>
      <rect x="-21" y="6" width="42" height="43" rx="3" fill="#22352a"/>
    </repeat>
    <repeat if-title="inari" at="-88 -58 -8; 0 -60 4; 84 -50 10; -84 50 6; 4 52 -6">
      <rect x="-36" y="-44" width="72" height="88" rx="26" fill="#cf8a3c" stroke="#ad6a26" stroke-width="4"/>
      <scatter of="grain" count="70" shadow="none" area="ellipse 0 0 25 34"/>
      <scatter of="seed" count="8" area="ellipse 0 0 18 26"/>
    </repeat>
    <repeat at="-94 -72; -16 -74 40; 62 -72 80; -94 2 20; -16 0 60; 62 0; -94 76 50; -16 74 10">
      <circle cx="3" cy="3" r="36" fill="#2b2118" fill-opacity=".2"/>
      <circle r="35" fill="#22352a"/>
      <circle r="30.5" fill="{grain -4}"/>
      <ring of="grain" limit="1" radius="26" count="17" angle="65" scale=".85" shadow="none"/>
      <ring of="grain" limit="1" radius="20" count="12" angle="110" scale=".85" shadow="none"/>
      <circle r="15" fill="{piece -18}"/>
      <ring of="piece egg" shape="dice" limit="4" radius="8" count="4" scale="1.3"/>
    </repeat>
  </first>
  <include part="ramekin" main="#5d2e16" transform="translate(92 76) scale(.92)"/>
</g>
