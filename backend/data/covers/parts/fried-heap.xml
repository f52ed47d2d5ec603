<!-- Glazed pieces within a radius of 112. -->
<g>
  <scatter shape="flake" colour="{sauce -8}" coverage="1.6" scale="3" shadow="none" area="circle 0 0 102"/>
  <scatter of="piece pasta | dal nut" form="cooked" coverage="1.3" scale="1.35" coat="{sauce #e8861a 50} 22" area="circle 0 0 114"/>
  <include part="garnish"/>
</g>
