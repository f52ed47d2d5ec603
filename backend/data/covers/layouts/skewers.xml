<g>
  <include part="table"/>
  <include part="plate" main="{vessel}"/>
  <include if-has="grain" part="grain-bed" main="{grain}" transform="scale(.96)"/>
  <g transform="rotate(-28)">
    <repeat at="0 -66; -4 -14; 0 38">
      <path d="M-128 0H146" stroke="#c8955c" stroke-width="5"/>
      <first>
        <g if-title="elotes|corn on the cob">
          <rect x="-88" y="-21" width="176" height="42" rx="21" fill="#dc9f2a"/>
          <path d="M-74 -12H74M-80 0H80M-74 12H74" stroke="#f9d04a" stroke-width="10.5" stroke-dasharray=".1 11.3"/>
          <scatter of="cheese grated" shape="crumb" count="16" shadow="none" area="rect -80 -18 160 36"/>
        </g>
        <row unless-has="piece pasta" shape="ball" colour="{dough sauce 35}" line="-60 0 60 0" count="4" scale="1.2"/>
        <row if-title="kofta|kofte|seekh|koobideh" shape="ball" colour="#a8642c" line="-74 0 74 0" count="8" scale="1.1"/>
        <row of="protein vegetable fruit cheese aromatic | piece pasta" form="cooked" limit="4" line="-84 0 84 0" count="7" scale="1.55" max-extent="25" angle="90" coat="{sauce} 14"/>
      </first>
      <path if-has="vegetable protein" d="M-88 -8l6 16M-58 -8l6 16M-30 -8l6 16M-2 -8l6 16M26 -8l6 16M54 -8l6 16M80 -8l6 16" stroke="#5a2c10" stroke-opacity=".4" stroke-width="3"/>
    </repeat>
  </g>
  <scatter of="herb seed flakes" count="20" area="circle 0 -10 92"/>
  <include part="dipping-sauce" transform="translate(52 90) scale(.85)"/>
</g>
