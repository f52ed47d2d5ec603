<g>
  <include part="table"/>
  <include part="lined-board"/>
  <repeat at="-90 -52; 0 -54 20; 90 -50 -14; -90 50 12; 0 48 -20; 90 52">
    <circle cx="3" cy="5" r="43" fill="#2b2118" fill-opacity=".17"/>
    <circle r="39" fill="#edc07a" stroke="#dba050" stroke-width="8" stroke-dasharray=".1 9.7"/>
    <first>
      <g if-has="dried_fruit">
        <circle r="31" fill="#6b3720"/>
        <path d="M0 -26L7 -9L25 -8L11 4L15 21L0 12L-15 21L-11 4L-25 -8L-7 -9z" fill="#f5d698" stroke="#f5d698" stroke-width="4"/>
      </g>
      <g if-title="pies">
        <circle r="31" fill="#e5ac58"/>
        <path d="M-10 -8l4 16M6 -8l4 16" stroke="#7a4216" stroke-width="4"/>
      </g>
      <g>
        <circle r="32" fill="#f9d45e"/>
        <scatter unless-has="vegetable" shape="spot" colour="#7f3f17" count="6" scale="1.2" shadow="none" area="circle 0 0 28"/>
        <scatter of="vegetable leaf herb" form="cooked" count="7" max-extent="10" area="circle 0 0 32"/>
      </g>
    </first>
  </repeat>
</g>
