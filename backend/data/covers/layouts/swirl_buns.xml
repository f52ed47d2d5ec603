<g>
  <include part="table"/>
  <include part="baking-dish"/>
  <repeat at="-88 -50; 0 -52 80; 88 -50 160; -88 50 220; 0 52 30; 88 50 290">
    <circle r="47" fill="{dough #d08a35 65}"/>
    <circle r="42" fill="{dough #e9b35e 45}"/>
    <path d="M0 0C8 -6 0 -14 -8 -10C-22 0 -10 20 6 17C28 12 28 -16 10 -25C-14 -36 -38 -14 -32 10C-28 28 -12 36 6 35" stroke="{sauce #8a4520 65}" stroke-width="5.5"/>
    <scatter of="vegetable" count="2" max-extent="10" area="circle 0 0 32"/>
    <include part="sprinkles"/>
  </repeat>
</g>
