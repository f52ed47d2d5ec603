<g>
  <include part="table"/>
  <include part="plate" main="{vessel}"/>
  <include if-has="grain" part="grain-bed" main="{grain}" transform="scale(.96)"/>
  <g transform="rotate(-28)">
    <repeat at="0 -66; -4 -14; 0 38">
      <path d="M-128 0H146" stroke="#c8955c" stroke-width="5"/>
      <first>
        <row if-title="kofta|kofte|seekh|koobideh" shape="ball" colour="#a8642c" line="-74 0 74 0" count="8" scale="1.1"/>
        <row of="protein vegetable fruit cheese aromatic | piece pasta" form="cooked" limit="4" line="-84 0 84 0" count="7" scale="1.55" max-extent="25" angle="90" coat="{sauce} 14"/>
      </first>
      <path if-has="vegetable protein" d="M-88 -8l6 16M-58 -8l6 16M-30 -8l6 16M-2 -8l6 16M26 -8l6 16M54 -8l6 16M80 -8l6 16" stroke="#5a2c10" stroke-opacity=".4" stroke-width="3"/>
    </repeat>
  </g>
  <scatter of="herb seed flakes" count="20" area="circle 0 -10 92"/>
  <include part="dipping-sauce" transform="translate(52 90) scale(.85)"/>
</g>
